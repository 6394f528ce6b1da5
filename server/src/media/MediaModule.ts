import { Module } from "@nestjs/common";
import { MediaController } from "./MediaController.js";

@Module({ controllers: [MediaController] })
export class MediaModule {}
