import "@dish/app/utils/no-eval";
