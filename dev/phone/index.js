// The phone's development entry: the native services, with the fake store and sample data.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { name } from "../../app.json";
import { SampleApp } from "./SampleApp";

AppRegistry.registerComponent(name, () => SampleApp);
