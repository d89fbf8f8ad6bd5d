import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Replacement} from '../../services/api/types';

/** Returns a function that opens a replacement's form. */
export function useEditReplacement(): (replacement: Replacement) => void {
  const navigation = useAppNavigation();
  return ({id, cartridge_id}) =>
    navigation.navigate('ReplacementForm', {cartridgeId: cartridge_id, replacementId: id});
}
