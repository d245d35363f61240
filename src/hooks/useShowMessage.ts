import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/slices/messageSlice';

export function useShowMessage(): (text: string) => void {
  const dispatch = useAppDispatch();
  return (text) => dispatch(showMessage(text));
}
