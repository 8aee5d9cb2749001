import {useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement} from 'react';
import {Image, Pressable, StyleSheet} from 'react-native';
import type {CameraViewProps} from '../../../src/device/Device';
import {createTemporaryFile, fetchBlob, imageCompressor} from './files';
import {stubStateStore} from './stubStateStore';

async function fetchPhotoUrls(): Promise<string[]> {
  const {cameraPhotoUrl, isCameraAvailable} = stubStateStore.getState();
  if (!isCameraAvailable) throw new Error('isCameraAvailable is false');
  if (cameraPhotoUrl) return [cameraPhotoUrl];
  return JSON.parse(await (await fetchBlob('/samples.json')).text());
}

/** Shows a sample invoice photo in place of the viewfinder. A press selects the next sample. */
export function CameraView({ref, style, onError}: CameraViewProps): ReactElement {
  const [photoUrls, setPhotoUrls] = useState<string[]>([]);
  const [pressCount, setPressCount] = useState(0);
  const getPhotoIndex = (urls: string[]) => pressCount % urls.length;
  const displayedUrl = photoUrls[getPhotoIndex(photoUrls)];

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fetchPhotoUrls().then(setPhotoUrls, (error: Error) => reportError(error));
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Fetched again, because a test can change cameraPhotoUrl between two pages.
      const urls = await fetchPhotoUrls();
      const url = urls[getPhotoIndex(urls)];
      if (!url) throw new Error('samples.json lists no photos');
      return imageCompressor.compressImage(createTemporaryFile(await fetchBlob(url), 'photo.jpg'));
    },
  }));

  return (
    <Pressable accessibilityLabel="Camera view" style={style} onPress={() => setPressCount(pressCount + 1)}>
      {displayedUrl && (
        <Image source={{uri: displayedUrl}} resizeMode="cover" style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}
