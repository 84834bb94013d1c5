import { Children } from 'react';
import { View } from 'react-native';

/** Lays two buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.toArray(children).map((button) => (
        <View key={button.key} className="min-w-[49.9%] max-w-full grow p-[5px]">
          {button}
        </View>
      ))}
    </View>
  );
}
