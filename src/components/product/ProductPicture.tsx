import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';

interface ProductPictureProps {
  url: string | undefined;
  size: number;
  style: StyleProp<ViewStyle>;
}

export function ProductPicture({ url, size, style }: ProductPictureProps): ReactNode {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  return (
    <View style={[styles.tile, style]} aria-hidden>
      {url && url !== brokenUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit="contain"
          onError={() => setBrokenUrl(url)}
          style={{ width: size, height: size }}
        />
      ) : (
        <Icon name="basket" size={size * 0.6} color={palette.hairline} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.background,
    borderRadius: radius.card,
  },
});
