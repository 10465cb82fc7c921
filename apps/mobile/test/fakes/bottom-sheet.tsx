import { Portal, PortalProvider } from "@gorhom/portal";

const libraryMock = jest.requireActual("@gorhom/bottom-sheet/mock");

class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

/** The library's mock, except that a sheet is drawn outside its screen, as on a phone. */
export const fakeBottomSheet = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
