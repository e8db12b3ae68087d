/** The entries of the worked example, which scores 45, by step. */
export const CHECK_4 = [
  {
    step: 2,
    typed: {
      edgeDepthM: "12",
      shrubBeltDepthM: "6",
      shrubBeltLengthM: "80",
      herbFringeDepthM: "3",
      herbFringeLengthM: "80",
    },
    chosen: ["herbFringeType-dry_lean"],
  },
  {
    step: 3,
    typed: {},
    chosen: ["foliageDensity-open", "floorDiversity-high"],
    species: "Hazel,Beech,Ash,Elder,Blackthorn,Dog rose,Ivy,Spindle,Rowan,Hornbeam".split(","),
  },
  {
    step: 4,
    typed: { smallStructuresCount: "5", deadTreesCount: "2", forwardShrubLengthM: "60" },
    chosen: ["interlocking-strongly"],
  },
];
