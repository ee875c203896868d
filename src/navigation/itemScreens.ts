import { ItemComposerScreen } from "../screens/items/composer/ItemComposerScreen";
import { ItemDetailScreen } from "../screens/items/detail/ItemDetailScreen";
import { ItemListScreen } from "../screens/items/list/ItemListScreen";
import { EDITOR_OPTIONS, type ScreenDefinitions } from "./screenDefinitions";

export const itemScreens: ScreenDefinitions = {
  ItemList: { component: ItemListScreen },
  ItemDetail: { component: ItemDetailScreen },
  ItemComposer: { component: ItemComposerScreen, options: EDITOR_OPTIONS },
};
