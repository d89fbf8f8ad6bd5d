import {useToast} from '../../../components/Toast';
import {usePlatform} from '../../../platform/PlatformContext';
import {useAction} from './useAction';

/** Returns a function that puts `text` on the clipboard and confirms it with `message`. */
export function useCopyText(): (text: string, message: string) => Promise<void> {
  const {clipboard} = usePlatform();
  const showToast = useToast();
  const {runAction} = useAction();
  return (text, message) =>
    runAction(async () => {
      await clipboard.setText(text);
      showToast({message});
    });
}
