import { exportPreview } from "./expoCli";
import { runCommand } from "./runCommand";

runCommand(exportPreview);
