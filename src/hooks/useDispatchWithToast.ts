import {useToast} from '../components/Toast';
import {getErrorMessage} from '../features/validation/getErrorMessage';
import type {AppThunk} from '../store';
import {useAppDispatch} from './useStore';

/** Resolves to whether `thunk` succeeded, and never rejects. */
export type DispatchWithToast = (
  thunk: AppThunk<Promise<unknown>>,
  successMessage?: string,
) => Promise<boolean>;

/** Returns a `dispatch` that reports a thunk's failure, and optionally its success, in a toast. */
export function useDispatchWithToast(): DispatchWithToast {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async (thunk, successMessage) => {
    try {
      await dispatch(thunk);
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'out'});
      return false;
    }
    if (successMessage) {
      showToast({message: successMessage});
    }
    return true;
  };
}
