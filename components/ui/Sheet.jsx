import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/appearance';
import { useWording } from '../../context/language';
import { RADIUS, SPACE } from '../../theme/metrics';
import { SheetBody } from './SheetBody';

function Backdrop(props) {
  const { COMMON } = useWording();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={COMMON.close}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** A bottom sheet, as the content of a transparent route. Android's back button closes the route. */
export function Sheet(props) {
  const { cardLow, outline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheet
        // Left on, iOS would read the whole sheet as one element.
        accessible={false}
        enablePanDownToClose
        onClose={props.onClose}
        topInset={top + SPACE.section}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: cardLow, borderRadius: RADIUS.sheet }}
        handleIndicatorStyle={{ backgroundColor: outline }}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom }}>
          <SheetBody {...props} />
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
