import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createServices } from "./actions/services";
import App from "./App";
import { createDeviceServices } from "./platform/deviceServices";

const services = createServices(createDeviceServices());

services.splashScreen.preventAutoHide();
registerRootComponent(() => <App services={services} />);
