import { useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

const MEASURE_WAIT_MS = 30;

// FlashList reuses rows out of order, and in a browser the keyboard and screen readers follow that.
export function Recycler({ ref, ...props }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);

  function approach({ index, averageItemLength }) {
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => {
      if (index < list.current?.props.data.length)
        list.current.scrollToIndex({ index, animated: false });
    }, MEASURE_WAIT_MS);
  }

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={9}
      onScrollToIndexFailed={approach}
      {...props}
    />
  );
}
