const fakeStore = {
  MEDIA_BUCKET_URL: process.env.MEDIA_BUCKET_URL,
  MEDIA_ACCESS_KEY_ID: process.env.MEDIA_ACCESS_KEY_ID,
  MEDIA_SECRET_ACCESS_KEY: process.env.MEDIA_SECRET_ACCESS_KEY,
};
const realStore = {
  MEDIA_BUCKET_URL: process.env.S3_CONTRACT_BUCKET_URL,
  MEDIA_ACCESS_KEY_ID: process.env.S3_CONTRACT_ACCESS_KEY_ID,
  MEDIA_SECRET_ACCESS_KEY: process.env.S3_CONTRACT_SECRET_ACCESS_KEY,
};

/** The name and settings of each store that the contract tests run against. */
export const MEDIA_STORES = [
  ['the fake', fakeStore],
  ['a real S3 server', realStore],
].filter(([, settings]) => settings.MEDIA_BUCKET_URL);
