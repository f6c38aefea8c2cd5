import uniqueId from 'lodash/uniqueId';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { fakeJpeg } from '../__tests__/support/fakeJpeg';
import {
  answerPrompt,
  isIos,
  never,
  permissionAnswer,
  phone,
  writeFile,
} from '../__tests__/support/phone';

export const Camera = {
  getCameraPermissionsAsync: async () => permissionAnswer('camera'),
  requestCameraPermissionsAsync: () => answerPrompt('camera'),
};

export async function takePicture() {
  return writeFile(`file:///cache/Camera/${uniqueId()}.jpg`, fakeJpeg(phone.scene));
}

export function CameraView({ ref, ...props }) {
  const mounted = useRef(false);

  // Once a mount. For a broken camera, iOS reports an error and then ready, and Android nothing.
  const open = useEffectEvent(() => {
    const broken = phone.camera === 'broken';
    if (broken && isIos) props.onMountError({ message: 'In use' });
    if (!broken || isIos) props.onCameraReady();
  });
  useEffect(() => {
    mounted.current = true;
    open();
    return () => {
      mounted.current = false;
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async takePictureAsync(options) {
      if (options.base64) phone.base64Encodes += 1;
      if (phone.camera === 'hangs') await never();
      if (phone.camera === 'slow') await new Promise((resolve) => setTimeout(resolve, 1000));
      if (!mounted.current) throw new Error('Camera is closed');
      // The size is the sensor's, whichever way up the photo is.
      const { width, height } = phone.scene;
      return { width, height, uri: phone.camera === 'noUri' ? undefined : await takePicture() };
    },
  }));

  return <View testID="expo-camera" {...props} />;
}
