import { personCase } from "../personCase.ts";

// Invented names.
test.each([
  "Ana O'Ejemplo Prueba",
  "Ana Prueba O’Ejemplo",
  "Ana O´Ejemplo Prueba",
  "Luis D'Ejemplo Dell'Prueba",
  "Luis McEjemplo Macías",
  "Luis Mc Ejemplo Machado",
  "Eva Ejemplo-Prueba y Muestra",
  "Eva Ejemplo-O'Prueba de la Muestra",
  "María de los Ángeles La Prueba del Ejemplo",
  "María de la O Ejemplo",
  "Gal·la Ejemplo i Prueba",
  "Omar El Ejemplo Al-Prueba",
  "Jan van der Ejemplo dos Pruebas",
  "José A. E. Ejemplo Do",
])("%s comes back from capitals, and is left as it is", (name) => {
  expect(personCase(name.toUpperCase())).toBe(name);
  expect(personCase(name)).toBe(name);
});

test.each([
  ["Ana María O'EJEMPLO McPRUEBA", "Ana María O'Ejemplo McPrueba"],
  ["Ana o'Ejemplo d'Prueba MacMuestra", "Ana O'Ejemplo d'Prueba MacMuestra"],
  ["M.ª CONCEPCION EJEMPLO", "M.ª Concepción Ejemplo"],
])("%s becomes %s", (written, name) => expect(personCase(written)).toBe(name));
