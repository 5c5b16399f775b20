<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<h5>ANEXO</h5>
<h5>Embajada en Kenia</h5>
<p>Puesto de trabajo: Canciller (Código puesto 7000081). Nivel 24. Grupo/subgrupo: A2. Complemento específico: 9.800,00 euros/año. Administración: AE. Localidad y provincia: Nairobi.</p>
<p>Puesto de procedencia:</p>
<p>Puesto: Jefe de Área. Nivel: 28. Complemento específico: 17.000,00 euros.</p>
<p>Apellidos y nombre: Ejemplo Cinco, Elena. N.R.P.: 1234567890. Grupo: A1.</p>
</div>
