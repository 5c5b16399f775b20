// npm runs this after every install in the project, and when it packs the project for an install from its git URL.
// Only the second needs a build, and only then is npm at work on another folder than this one.
import { realpathSync } from "node:fs";
import { root, run } from "./steps.js";

const target =
  process.env.npm_config_global === "true"
    ? process.env.npm_config_global_prefix
    : process.env.npm_config_local_prefix;
if (target && realpathSync(target) !== realpathSync(root))
  run(process.execPath, ["scripts/run.js", "build"], { env: { npm_config_global: "false" } });
