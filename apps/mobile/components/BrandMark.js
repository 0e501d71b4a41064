import { Image } from 'expo-image';

export function BrandMark({ size }) {
  return (
    <Image
      source={require('../assets/mark.png')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
