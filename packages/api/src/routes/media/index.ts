import { uploadMedia } from "@dish/domain/media/endpoints";
import { type Route, stagedRoute } from "../../http/route";
import { acceptUpload, storePicture } from "../../services/media/upload";

export const mediaRoutes: Route[] = [
  stagedRoute(uploadMedia, async (context, { file }, commit) => {
    const stored = await storePicture(context, file);
    return commit((transaction) => acceptUpload(transaction, stored));
  }),
];
