import { SUPPORT_REGIONS } from "../constants/supportLines";

/** Returns every region, starting with the one that applies to regionCode. */
export function listSupportRegions(regionCode) {
  const localRegion = SUPPORT_REGIONS.find((region) => region.regionCode === regionCode);

  if (!localRegion) {
    return [{ lines: [], name: "Wherever you are" }, ...SUPPORT_REGIONS];
  }

  return [
    localRegion,
    ...SUPPORT_REGIONS.filter((region) => region !== localRegion),
    { lines: [], name: "Elsewhere" },
  ];
}
