export const searchEn = {
  search: {
    region: "Region",
    allRegions: "All regions",
    ministry: "Ministry",
    allMinistries: "All ministries",
    picked_one: "{{count}} filter",
    picked_other: "{{count}} filters",
    remove: "Remove {{name}}",
    needsGo: "{{name}} needs GO",
    corrected: "Showing “{{read}}” for “{{typed}}”",
    unknown: "Nothing here has “{{text}}”. Check the spelling, or try another word.",
    recent: "Recent search: {{text}}",
    forget: "Forget recent searches",
    share: "Share this search",
  },
  sharing: {
    share: "Share",
    copied: "Link copied",
    failed: "This link could not be shared",
  },
};

export const searchEs: typeof searchEn = {
  search: {
    region: "Región",
    allRegions: "Todas las regiones",
    ministry: "Ministerio",
    allMinistries: "Todos los ministerios",
    picked_one: "{{count}} filtro",
    picked_other: "{{count}} filtros",
    remove: "Quitar {{name}}",
    needsGo: "{{name}} requiere GO",
    corrected: "Se muestra «{{read}}» en lugar de «{{typed}}»",
    unknown: "No aparece «{{text}}». Revisa cómo se escribe o prueba con otra palabra.",
    recent: "Búsqueda reciente: {{text}}",
    forget: "Borrar las búsquedas recientes",
    share: "Compartir esta búsqueda",
  },
  sharing: {
    share: "Compartir",
    copied: "Enlace copiado",
    failed: "No se ha podido compartir este enlace",
  },
};
