import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import { onFirstUse } from '../../components/onFirstUse';
import { useToday } from '../../context/TodayContext';
import { useBackupFolder } from '../../context/UpkeepContext';
import { lookAhead, useLookup } from '../../hooks/useLookup';
import { useStatusMoves, useSteadyRows } from '../../hooks/useStatusMoves';
import { needsBackup } from '../../rules/reminder';
import { getDashboard } from '../../services/register/dashboard';
import { dayOf } from '../../utils/days';
import { SHORT_LIMITS } from './sections';
import ShopBand from './ShopBand';
import Shortcuts from './Shortcuts';
import WorkList from './WorkList';

const DeliveryPrompt = onFirstUse(() => require('../../components/orders/DeliveryPrompt').default);

export const readDashboardAhead = (app) =>
  lookAhead(app, getDashboard, { today: dayOf(Date.now()), limits: SHORT_LIMITS });

export default function DashboardScreen() {
  const today = useToday();
  const { folder } = useBackupFolder();
  const [limits, setLimits] = useState(SHORT_LIMITS);
  const lookup = useLookup(getDashboard, { today, limits });
  const { isHolding, moved, toggle } = useStatusMoves();
  const steady = useSteadyRows(lookup.data, isHolding, limits);
  const [delivering, setDelivering] = useState(null);
  return (
    <View style={layout.fill}>
      <ShopBand needsBackup={Boolean(lookup.data) && needsBackup(lookup.data, folder)} />
      <View style={layout.fill}>
        <Loaded lookup={lookup}>
          {(dashboard) => (
            <WorkList
              dashboard={dashboard}
              steady={steady}
              moved={moved}
              limits={limits}
              onLimits={setLimits}
              onToggle={toggle}
              onDeliver={setDelivering}
            />
          )}
        </Loaded>
      </View>
      <Shortcuts />
      {delivering && <DeliveryPrompt order={delivering} onClose={() => setDelivering(null)} />}
    </View>
  );
}
