import { promisify } from "node:util";
import { Controller, Get, HttpException, HttpStatus, Param, Res } from "@nestjs/common";
import { ApiOkResponse, ApiOperation, ApiPartialContentResponse } from "@nestjs/swagger";
import type { Response } from "express";
import { Public } from "../auth/authDecorators.js";
import { ServerConfig } from "../config/ServerConfig.js";
import { ApiError } from "../http/ApiError.js";
import { getRelativePath, isFileKey } from "./fileKeys.js";

const FILE_CONTENT = { "*/*": { schema: { type: "string", format: "binary" } } };

@Public()
@Controller("media")
export class MediaController {
  constructor(private readonly config: ServerConfig) {}

  @Get(":fileKey")
  @ApiOperation({
    summary: "A photo, thumbnail or manual",
    description: "A key's content never changes. An unknown key gets 404 `media_not_found`.",
  })
  @ApiOkResponse({ content: FILE_CONTENT })
  @ApiPartialContentResponse({
    content: FILE_CONTENT,
    description: "The bytes that the Range header selects.",
  })
  async getFile(@Param("fileKey") fileKey: string, @Res() response: Response): Promise<void> {
    if (!isFileKey(fileKey)) throw createNotFoundError();
    const headers = { ETag: `"${fileKey}"`, "Cache-Control": "public, max-age=31536000, immutable" };
    const sendFile = promisify<string, object>(response.sendFile.bind(response));
    try {
      await sendFile(getRelativePath(fileKey), { root: this.config.mediaDirectory, headers });
    } catch (error) {
      const { code, status } = error as { code?: string; status?: HttpStatus };
      if (code === "ECONNABORTED") return;
      if (status === HttpStatus.NOT_FOUND) throw createNotFoundError();
      if (status && status < HttpStatus.INTERNAL_SERVER_ERROR) {
        throw new HttpException("The file does not satisfy the request's Range or precondition.", status);
      }
      throw error;
    }
  }
}

function createNotFoundError(): ApiError {
  return new ApiError(HttpStatus.NOT_FOUND, "media_not_found", "No media file has this fileKey.");
}
