import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';
import sharp from 'sharp';

import { phoneDisk } from './expoFileSystem';

const ROWS_DRAWN = 25;

function useOnceMounted(report) {
  const onMounted = useEffectEvent(report);
  useEffect(() => void onMounted(), []);
}

async function takePictureAsync() {
  const picture = sharp({ create: { width: 400, height: 300, channels: 3, background: '#3366cc' } });
  return { uri: phoneDisk.write('Caches/Camera/shot.jpg', await picture.jpeg().toBuffer()) };
}

function CameraView({ ref, style, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useOnceMounted(onCameraReady);
  return <View style={style} />;
}

export const camera = { CameraView, Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) } };

export const DatePicker = () => <View style={{ width: 124, height: 34 }} />;

export function Pdf({ style, onLoadComplete }) {
  useOnceMounted(() => onLoadComplete(3));
  return <View style={style} />;
}

/** The real one places its rows by measuring native views. This one stacks the first of them. */
export function FlashList({ data, renderItem, ListHeaderComponent, ListEmptyComponent, ListFooterComponent }) {
  return (
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <ScrollView>
        {ListHeaderComponent}
        {data.length === 0 && ListEmptyComponent}
        {data.slice(0, ROWS_DRAWN).map((item, index) => (
          <View key={index}>{renderItem({ item, index })}</View>
        ))}
        {ListFooterComponent}
      </ScrollView>
    </View>
  );
}
