from flask import Response, request

from nozzlebook.auth.guards import get_current_session, require_pro_session
from nozzlebook.blueprints import create_blueprint
from nozzlebook.media.schemas import DownloadPath, UploadPath, UploadResponse
from nozzlebook.media.service import MAX_PHOTO_BYTES, load_photo, store_photo
from nozzlebook.media.storage import JPEG_MEDIA_TYPE
from nozzlebook.rate_limits import limit_account_requests

JPEG_CONTENT = {"content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}

blueprint = create_blueprint("media", __name__, has_bearer_security=True)
blueprint.before_request(require_pro_session)


@blueprint.put(
    "/media/<photoId>",
    responses={200: UploadResponse},
    openapi_extensions={"requestBody": {"required": True, **JPEG_CONTENT}},
)
@limit_account_requests
def upload_photo(path: UploadPath, **_view_args: str) -> Response:
    """Store a JPEG file of up to 5 MiB."""
    # Werkzeug truncates a chunked body at the limit. The extra byte makes that detectable.
    request.max_content_length = MAX_PHOTO_BYTES + 1
    store_photo(get_current_session().account_id, path.photo_id, request.get_data())
    return UploadResponse(remote_id=path.photo_id).to_response()


@blueprint.get("/media/<remoteId>", responses={200: dict(JPEG_CONTENT)})
@limit_account_requests
def download_photo(path: DownloadPath, **_view_args: str) -> Response:
    """Return one of the account's JPEG files."""
    content = load_photo(get_current_session().account_id, path.remote_id)
    return Response(content, mimetype=JPEG_MEDIA_TYPE)
