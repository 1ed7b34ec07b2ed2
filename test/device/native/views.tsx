// After CameraView.swift, CameraVideoRecording.swift and ExpoCameraView.kt.
import { randomUUID } from 'node:crypto';
import { Component } from 'react';
import { View } from 'react-native';
import { folders, isIos, put, readPermission } from './phone';

const capture = (extension, bytes) => ({
  uri: put(
    `${folders.cache}/Camera/${randomUUID()}.${extension}`,
    new Uint8Array(bytes)
  )
});

export class ExpoCamera extends Component {
  componentDidMount() {
    if (readPermission('camera').granted) this.props.onCameraReady();
    else this.props.onMountError({ nativeEvent: {} });
  }
  async takePicture() {
    return capture('jpg', 10);
  }
  /** It runs to its cap, and closing the file adds a little more. */
  async record({ maxFileSize }) {
    const { mode, mute } = this.props;
    if (mode !== 'video') throw new Error('Camera is not ready yet');
    if (!mute && !readPermission('microphone').granted) {
      throw new Error('Missing permissions: RECORD_AUDIO');
    }
    await new Promise(resolve => (this.stopRecording = resolve));
    return capture(isIos ? 'mov' : 'mp4', Math.ceil(maxFileSize * 1.01));
  }
  render() {
    return null;
  }
}

export const ExpoVideo = props => <View testID="video" {...props} />;
