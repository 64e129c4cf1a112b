export const ARCHIVE_README = `Your Wayleaf data

profile.json    Your profile and email address.
records/        One JSON file for each kind of record: trips, photos, plans and so on.
trips.geojson   The route of each trip, for map apps.
media/          Your photos and videos, as Wayleaf stores them.

A record names its photo or video with an id such as private/<your id>/<name>.
That file is media/private/<name>.jpg. A photo that never finished uploading
has a record but no file.
`;
