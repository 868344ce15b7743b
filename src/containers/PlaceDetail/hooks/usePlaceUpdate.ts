import { saveOrShowError } from '../../../components/toast';
import {
  updatePlace,
  type PlaceChanges,
} from '../../../core/places/updatePlace';
import { useRuntime } from '../../../hooks/useRuntime';

/** Returns a function that saves fields and resolves whether it succeeded. */
export function usePlaceUpdate(
  placeId: string,
): (changes: PlaceChanges) => Promise<boolean> {
  const { vault } = useRuntime();
  return changes => saveOrShowError(() => updatePlace(vault, placeId, changes));
}
