import { CITY_SOURCES } from "@destinos/core";

export const cityEn = {
  city: {
    title: "City",
    locked: "Compare the cost and quality of life with Madrid.",
    none: "No data for this city.",
    noFigure: "No data",
    base: "Price indices: Madrid = 100, or Spain = 100 for a whole country's figure.",
    withoutHousing: "Excludes housing, so the comparison is approximate",
    metrics: {
      colIndex: "Cost of living",
      housingIndex: "Housing",
      groceriesIndex: "Groceries",
      qualityOfLife: "Quality of life (0–100)",
    },
    reach: { city: "This city", station: "Measured in {{station}}", country: "Whole country" },
    sources: CITY_SOURCES as Record<keyof typeof CITY_SOURCES, string>,
    coverage: {
      title: "What GO has for {{city}}",
      none: "GO has no figures for {{city}}.",
      unknown: "We could not check which figures GO has for {{city}}. Some cities have none.",
    },
  },
};

export const cityEs: typeof cityEn = {
  city: {
    title: "Ciudad",
    locked: "Compara el coste y la calidad de vida con Madrid.",
    none: "No hay datos de esta ciudad.",
    noFigure: "Sin datos",
    base: "Índices de precios: Madrid = 100, o España = 100 si el dato es de todo el país.",
    withoutHousing: "No incluye vivienda, así que la comparación es aproximada",
    metrics: {
      colIndex: "Coste de vida",
      housingIndex: "Vivienda",
      groceriesIndex: "Alimentación",
      qualityOfLife: "Calidad de vida (0–100)",
    },
    reach: { city: "Esta ciudad", station: "Medido en {{station}}", country: "Todo el país" },
    sources: {
      coefficients: "Eurostat, coeficientes correctores",
      rents: "Eurostat, alquiler de pisos de dos dormitorios",
      journal: "Diario Oficial de la UE, coeficientes correctores",
      food: "Banco Mundial, Programa de Comparación Internacional",
      development: "PNUD, Índice de Desarrollo Humano × 100",
    },
    coverage: {
      title: "Qué tiene GO de {{city}}",
      none: "GO no tiene datos de {{city}}.",
      unknown:
        "No hemos podido comprobar qué datos tiene GO de {{city}}. De algunas ciudades no hay ninguno.",
    },
  },
};
