// Each icon is imported from its own module: the package's index adds 1.9 MB to the bundle.
export { default as alert } from "lucide-react-native/icons/circle-alert";
export { default as award } from "lucide-react-native/icons/award";
export { default as calendar } from "lucide-react-native/icons/calendar-days";
export { default as calendarCheck } from "lucide-react-native/icons/calendar-check";
export { default as challenging } from "lucide-react-native/icons/waves-horizontal";
export { default as check } from "lucide-react-native/icons/check";
export { default as checkCircle } from "lucide-react-native/icons/circle-check";
export { default as chevronLeft } from "lucide-react-native/icons/chevron-left";
export { default as chevronRight } from "lucide-react-native/icons/chevron-right";
export { default as close } from "lucide-react-native/icons/x";
export { default as good } from "lucide-react-native/icons/leaf";
export { default as lock } from "lucide-react-native/icons/lock";
export { default as moon } from "lucide-react-native/icons/moon";
export { default as sprout } from "lucide-react-native/icons/sprout";
export { default as sunrise } from "lucide-react-native/icons/sunrise";
