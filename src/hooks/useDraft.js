import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useRegister } from '../context/RegisterContext';

const DRAFT_DELAY_MS = 250;

/**
 * Keeps a form's unsaved values on disk, until `hasEnded()`. Returns a function that stores them
 * at once.
 */
export function useDraft(values, isDirty, hasEnded) {
  const route = useRoute();
  const navigation = useNavigation();
  const { drafts } = useRegister();

  async function keep(typed = values) {
    const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
    if (depth >= 0 && !hasEnded()) await drafts.store({ route, depth, typed });
  }

  const keepIfDirty = useEffectEvent(() => isDirty && keep());

  useEffect(() => {
    if (!isDirty) {
      drafts.discard(route.key);
      return undefined;
    }
    const timer = setTimeout(() => keepIfDirty(), DRAFT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, isDirty, drafts, route.key]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => keepIfDirty());
    return () => subscription.remove();
  }, []);

  return keep;
}
