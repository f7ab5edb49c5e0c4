/**
 * The native half of expo-camera, under its own CameraView and permission hook.
 *
 * Android: ExpoCameraView.kt and CameraViewModule.kt. iOS: CameraView.swift, CameraViewModule.swift
 * and MetaDataDelegate.swift.
 */
import { Component } from 'react';
import { Platform } from 'react-native';

import { phone } from '../phone';
import { emit, nextFrame } from './bridge';

const isAndroid = Platform.OS === 'android';

/** BarcodeRecord.swift: to iOS, a UPC-A is an EAN-13. */
const systemType = (type) => (!isAndroid && type === 'upc_a' ? 'ean13' : type);

export class NativeCamera extends Component {
  isOpen = false;
  /** The zoom that the lens has, whatever the prop says. */
  lensZoom = 0;
  /** Whether the torch shines, whatever the prop says. */
  isLit = false;

  componentDidMount() {
    this.isAttached = true;
    this.lensZoom = this.props.zoom;
    phone.camera = this;
    phone.cameraStarts += 1;
    nextFrame(() => phone.isActive && !phone.cameraSilent && this.open());
  }

  componentDidUpdate(earlier) {
    if (this.props.zoom !== earlier.zoom) this.lensZoom = this.props.zoom;
    if (this.props.enableTorch !== earlier.enableTorch) this.setTorch();
  }

  componentWillUnmount() {
    this.isAttached = false;
    if (phone.camera === this) phone.camera = null;
    // Android's `unbindAll` also closes a view that has just been made in this one's place.
    if (isAndroid) nextFrame(() => phone.camera && (phone.camera.isUnbound = true));
  }

  open() {
    if (this.isOpen || this.isUnbound) return;
    this.isOpen = true;
    // iOS sets the torch before its session runs, which lights nothing.
    if (isAndroid) this.setTorch();
    emit(this, 'onCameraReady');
  }

  setTorch() {
    this.isLit = this.isOpen && phone.isActive && Boolean(this.props.enableTorch);
  }

  /**
   * Android closes the camera with the activity. On opening it again, it sets the torch but not the
   * zoom. iOS puts the torch out, and sets it again only if its prop changes.
   */
  pause() {
    this.isLit = false;
    if (isAndroid) Object.assign(this, { isOpen: false, lensZoom: 0 });
  }

  /**
   * One frame with a code in it, which is sent once for each type asked for that it is of. The keys
   * of an iOS event come in any order, so expo-camera does not see that two are the same.
   */
  read(result) {
    if (!this.isOpen) return;
    const reordered = Object.fromEntries(Object.entries(result).reverse());
    this.props.barcodeScannerSettings.barcodeTypes
      .filter((type) => systemType(type) === systemType(result.type))
      .forEach((_, n) => this.send(n === 0 ? result : reordered));
  }

  send(result) {
    emit(this, 'onBarcodeScanned', result);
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
