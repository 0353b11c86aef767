import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { IconButton } from "../common/IconButton";

const CLOSEST = 8;
const SWIPE_LENGTH = 60;
const FILL = { flex: 1 };

type Props = { uri: string; name: string; onSwipe(by: number): void };

export function ZoomablePhoto({ uri, name, onSwipe }: Props): ReactNode {
  const { t } = useTranslation("attachments");
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function adjust(factor: number, right: number, down: number): void {
    "worklet";
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, CLOSEST);
    const slackX = (frame.get().width * (scale - 1)) / 2;
    const slackY = (frame.get().height * (scale - 1)) / 2;
    view.set({
      scale,
      x: clamp((before.x * scale) / before.scale + right, -slackX, slackX),
      y: clamp((before.y * scale) / before.scale + down, -slackY, slackY),
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      adjust(1, changeX, changeY),
    ),
    Gesture.Pan()
      .maxPointers(1)
      .runOnJS(true)
      .onEnd(({ translationX }) => {
        const isSwipe = Math.abs(translationX) > SWIPE_LENGTH;
        if (isSwipe && view.get().scale === 1)
          onSwipe(-Math.sign(translationX));
      }),
  );
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          style={FILL}
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[FILL, placed]}>
            <Image
              accessible
              aria-label={name}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="none"
              style={FILL}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 right-3 flex-row gap-2">
        <IconButton
          outlined
          icon={ZoomOut}
          label={t("photo.zoomOut")}
          onPress={() => adjust(1 / 2, 0, 0)}
        />
        <IconButton
          outlined
          icon={ZoomIn}
          label={t("photo.zoomIn")}
          onPress={() => adjust(2, 0, 0)}
        />
      </View>
    </GestureHandlerRootView>
  );
}
