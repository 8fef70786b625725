import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../ui/button';
import { usePageMargins } from '../ui/screen';

const ENLARGED = 1000;

/** Pages with a button for small print, since nothing may depend on pinching. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const [enlarged, setEnlarged] = useState(false);
  const margins = usePageMargins();
  const pageMargins = usePageMargins(enlarged);
  const { width } = useWindowDimensions();
  return (
    <View style={{ paddingBottom: 48 }}>
      <View style={margins}>
        <Button
          kind="quiet"
          icon={enlarged ? ZoomOut : ZoomIn}
          label={enlarged ? 'Make it smaller' : 'Make it larger'}
          onPress={() => setEnlarged(!enlarged)}
        />
      </View>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={[pageMargins, { width: enlarged && width < ENLARGED ? ENLARGED : '100%' }]}
      >
        <View style={{ flex: 1, gap: 16, paddingTop: 4 }}>{children}</View>
      </ScrollView>
    </View>
  );
}
