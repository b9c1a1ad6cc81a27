import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface ScenePreviewProps {
  markup: string;
}

export default function ScenePreview({ markup }: ScenePreviewProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <SvgXml xml={markup} width="100%" height="100%" />
    </View>
  );
}
