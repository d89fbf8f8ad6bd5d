import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';
import {usePlatform} from '../../../platform/PlatformContext';

/** Returns a function that puts `text` on the clipboard and confirms it with `message`. */
export function useCopyText(): (text: string, message: string) => Promise<boolean> {
  const {clipboard} = usePlatform();
  const dispatchWithToast = useDispatchWithToast();
  return (text, message) => dispatchWithToast(() => clipboard.setText(text), message);
}
