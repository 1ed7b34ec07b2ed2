import '../global.css';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

export default function App(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-amber-700">
      <Text className="text-2xl text-white">Amberpost</Text>
    </View>
  );
}
