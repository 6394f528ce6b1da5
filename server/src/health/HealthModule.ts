import { Module } from "@nestjs/common";
import { HealthController } from "./HealthController.js";

@Module({ controllers: [HealthController] })
export class HealthModule {}
