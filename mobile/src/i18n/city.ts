export const cityEn = {
  city: {
    title: "City",
    locked: "Compare the cost and quality of life with Madrid.",
    none: "No data for this city.",
    noFigure: "No data",
    base: "Indices: Madrid = 100.",
    withoutHousing: "Excludes housing, so the comparison is approximate",
    metrics: {
      colIndex: "Cost of living",
      housingIndex: "Housing",
      groceriesIndex: "Groceries",
      qualityOfLife: "Quality of life (0–100)",
    },
  },
};

export const cityEs: typeof cityEn = {
  city: {
    title: "Ciudad",
    locked: "Compara el coste y la calidad de vida con Madrid.",
    none: "No hay datos de esta ciudad.",
    noFigure: "Sin datos",
    base: "Índices: Madrid = 100.",
    withoutHousing: "No incluye vivienda, así que la comparación es aproximada",
    metrics: {
      colIndex: "Coste de vida",
      housingIndex: "Vivienda",
      groceriesIndex: "Alimentación",
      qualityOfLife: "Calidad de vida (0–100)",
    },
  },
};
