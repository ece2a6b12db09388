export { default as IntroPager } from "./IntroPager";
