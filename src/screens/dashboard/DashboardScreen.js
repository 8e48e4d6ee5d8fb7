import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import { useToday } from '../../context/TodayContext';
import { useRead } from '../../hooks/useRead';
import { getDashboard } from '../../services/register/dashboard';
import { SHORT_LIMITS } from './sections';
import ShopBand from './ShopBand';
import Shortcuts from './Shortcuts';
import WorkList from './WorkList';

export default function DashboardScreen() {
  const today = useToday();
  const [limits, setLimits] = useState(SHORT_LIMITS);
  const query = useRead('dashboard', getDashboard, { today, limits });
  return (
    <View style={layout.fill}>
      <ShopBand />
      <View style={layout.fill}>
        <Loaded query={query}>
          {(dashboard) => <WorkList dashboard={dashboard} limits={limits} onLimits={setLimits} />}
        </Loaded>
      </View>
      <Shortcuts />
    </View>
  );
}
