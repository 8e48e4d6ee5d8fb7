import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { getBackupFolder } from '../services/backup/folderBackups';
import { createUpkeep } from '../services/backup/upkeep';
import { isPickOpen } from '../services/device/camera';
import { whenIdle } from '../utils/idle';
import { showProblem } from '../utils/show';
import { skipRepeats } from '../utils/skipRepeats';
import { useRegister } from './RegisterContext';
import { useToast } from './ToastContext';
import { useWords } from './WordsContext';

const IDLE = { afterMs: 10_000, againMs: 5 * 60_000 };

const UpkeepContext = createContext(null);

/** The backup `folder` as it last stood, and `refreshFolder` for after a change to it. */
export const useBackupFolder = () => useContext(UpkeepContext);

/** Runs the copies, folder backups and sweeps while the tailor is not using the app. */
export default function UpkeepProvider({ children }) {
  const { t } = useWords();
  const { register, shop } = useRegister();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { data: folder, refetch } = useQuery({
    queryKey: ['backupFolder'],
    queryFn: getBackupFolder,
    staleTime: 'static',
  });

  const report = useEffectEvent((problems) => {
    const damage = problems.find(({ code }) => code === 'registerDamaged');
    if (damage) showToast({ text: showProblem(t, damage) });
    if (!folder) return;
    refetch();
    queryClient.invalidateQueries();
  });

  const hasShop = Boolean(shop);
  useEffect(() => {
    if (!hasShop) return undefined;
    const upkeep = createUpkeep(register);
    const once = skipRepeats();
    const run = () => once(() => upkeep().then(report));
    // Behind the camera, memory is what keeps the app alive.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && !isPickOpen() && run(),
    );
    const stop = whenIdle(run, IDLE);
    return () => {
      stop();
      subscription.remove();
    };
  }, [register, hasShop]);

  const value = useMemo(() => ({ folder, refreshFolder: refetch }), [folder, refetch]);
  return <UpkeepContext value={value}>{children}</UpkeepContext>;
}
