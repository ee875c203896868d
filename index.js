// First, because uuid and the token signing need crypto.getRandomValues.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { name } from "./app.json";
import { App } from "./src/App";
import { createNativeServices } from "./src/platform/native/createNativeServices";
import { registerAndroidWidgets } from "./src/platform/native/widgets/androidWidgets";

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
registerAndroidWidgets(services);
