import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "@/components/divider/Divider";

export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
