import { act, screen } from "@testing-library/react-native";

const touch = (handler, pageX = 0) =>
  act(async () => {
    const { props } = screen.getByTestId("mic-button");
    if (handler !== "onResponderGrant" || props.onStartShouldSetResponder()) {
      props[handler]({ nativeEvent: { pageX, pageY: 0 }, preventDefault() {} });
    }
  });

export const holdMicrophone = () => touch("onResponderGrant");

export const releaseMicrophone = () => touch("onResponderRelease");

export async function slideOffMicrophone() {
  await touch("onResponderMove", -120);
  await touch("onResponderRelease", -120);
}
