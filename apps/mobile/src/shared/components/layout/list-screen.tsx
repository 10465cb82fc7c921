import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PagingProps } from "@/shared/api/keyset";

import { Spinner } from "../content/spinner";
import { Button } from "../controls/button";
import { ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { useContentPadding } from "./use-insets";
import { useRefreshControl } from "./use-refresh-control";
import { useScrollTracking } from "./use-scroll-tracking";

interface ListScreenProps<Item> extends ScreenFrameProps, PagingProps {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  listHeader?: ReactNode;
  empty?: ReactElement;
  onRefresh?: () => unknown;
  /** Lays the items out as a conversation: the last at the bottom, further pages at the top. */
  startsAtBottom?: boolean;
}

const CONVERSATION_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function ListScreen<Item>({
  items,
  renderItem,
  getKey,
  getItemType,
  listHeader,
  empty,
  onRefresh,
  onEndReached,
  isLoadingMore,
  onRetryMore,
  startsAtBottom = false,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const padding = useContentPadding(frameProps.variant, Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh);
  const { isScrolled, scrollProps } = useScrollTracking<FlashListRef<Item>>();
  const paging = <PagingStatus isLoadingMore={isLoadingMore} onRetryMore={onRetryMore} />;

  return (
    <ScreenFrame {...frameProps} isBodyScrolled={isScrolled}>
      <FlashList
        {...scrollProps}
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getKey}
        getItemType={getItemType}
        ListHeaderComponent={
          <View className="gap-4">
            {listHeader}
            {startsAtBottom && paging}
          </View>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={startsAtBottom ? null : paging}
        onEndReached={startsAtBottom ? undefined : onEndReached}
        onStartReached={startsAtBottom ? onEndReached : undefined}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={startsAtBottom ? CONVERSATION_POSITION : { disabled: true }}
        contentContainerStyle={{ ...padding, flexGrow: items.length === 0 ? 1 : 0 }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  );
}

function PagingStatus({ isLoadingMore, onRetryMore }: PagingProps): ReactElement | null {
  const { t } = useTranslation("ui");
  if (isLoadingMore) {
    return (
      <View className="py-5">
        <Spinner />
      </View>
    );
  }
  return onRetryMore ? <Button variant="text" label={t("loadMore")} onPress={onRetryMore} /> : null;
}
