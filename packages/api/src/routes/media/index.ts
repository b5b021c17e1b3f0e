import { type Route, stagedRoute } from "@dish/api/http/route";
import { storePicture, uploadMedia } from "@dish/api/services/media/upload";
import * as endpoints from "@dish/domain/media/endpoints";

export const mediaRoutes: Route[] = [
  stagedRoute(endpoints.uploadMedia, async (context, { file }, commit) => {
    const stored = await storePicture(context, file);
    return commit((transaction) => uploadMedia(transaction, stored));
  }),
];
