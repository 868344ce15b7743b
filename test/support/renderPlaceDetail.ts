import type { PlaceSeed } from '../../dev/sampleData/seedPlaces';
import { buildPlace } from './buildPlace';
import { renderUnlockedApp } from './renderApp';
import { openPlace } from './userActions';

/** Renders the app on the detail screen of `buildPlace(fields)`. */
export async function renderPlaceDetail(fields: Partial<PlaceSeed> = {}) {
  const place = buildPlace(fields);
  const phone = await renderUnlockedApp({ places: [place] });
  await openPlace(place.name);
  return phone;
}
