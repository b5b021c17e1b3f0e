/**
 * The rules by which the derived tables are filled. Raise it with any change to ranks, search tokens,
 * map cells or Trending, and each installation rebuilds the tables when it next starts.
 */
export const DISCOVERY_VERSION = 2;
