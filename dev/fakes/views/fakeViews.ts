import type { NativeViews } from '../../../src/services/NativeViews';
import { FakeCameraView } from './FakeCameraView';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';

export const fakeViews: NativeViews = {
  CameraView: FakeCameraView,
  DatePicker: FakeDatePicker,
  MapView: FakeMapView,
};
