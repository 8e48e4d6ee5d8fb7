import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRegister } from '../context/RegisterContext';
import { useToast, withoutUndoBar } from '../context/ToastContext';

/** Returns a function that commits a task as one transaction and then refreshes the screen. */
export function useWrite() {
  const { register } = useRegister();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useCallback(
    async (task) => {
      const result = await register.write(task);
      showToast(withoutUndoBar);
      queryClient.invalidateQueries();
      return result;
    },
    [register, queryClient, showToast],
  );
}
