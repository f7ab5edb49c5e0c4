/**
 * The native half of expo-camera, under its own CameraView and permission hook.
 *
 * Android: ExpoCameraView.kt and CameraViewModule.kt. iOS: CameraView.swift.
 */
import { Component } from 'react';
import { Platform } from 'react-native';

import { phone } from '../phone';
import { emit, nextFrame } from './bridge';

const isAndroid = Platform.OS === 'android';

export class NativeCamera extends Component {
  isOpen = false;
  /** The zoom that the lens has, whatever the prop says. */
  lensZoom = 0;

  componentDidMount() {
    this.isAttached = true;
    this.lensZoom = this.props.zoom;
    phone.camera = this;
    phone.cameraStarts += 1;
    nextFrame(() => phone.isActive && !phone.cameraSilent && this.open());
  }

  componentDidUpdate(earlier) {
    if (this.props.zoom !== earlier.zoom) this.lensZoom = this.props.zoom;
  }

  componentWillUnmount() {
    this.isAttached = false;
    if (phone.camera === this) phone.camera = null;
  }

  open() {
    if (this.isOpen) return;
    this.isOpen = true;
    emit(this, 'onCameraReady');
  }

  /** Android closes the camera with the activity. On opening it again, it sets the torch but not the zoom. */
  pause() {
    if (isAndroid) Object.assign(this, { isOpen: false, lensZoom: 0 });
  }

  read(result) {
    if (this.isOpen) emit(this, 'onBarcodeScanned', result);
  }

  failToBind() {
    emit(this, 'onMountError', { message: 'Camera could not be started' });
  }

  render() {
    return null;
  }
}

const permission = () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied' || phone.canAskAgain,
  expires: 'never',
});

export const cameraModule = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    if (permission().canAskAgain) phone.permission = phone.answerToRequest;
    return permission();
  },
};
