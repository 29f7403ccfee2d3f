/** The branch's settings for a station. One that it does not list has just its name. */
export const stationOf = (menu, name) =>
  menu?.branch.stations.find((station) => station.name === name) ?? { name };
