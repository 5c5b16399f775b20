<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>ANEXO</p>
<p>Convocatoria: Resolución de 1 de marzo de 2024 (BOE de 5 de marzo)</p>
<p>Puesto adjudicado:</p>
<p>N.º de orden: 1. Puesto: Embajada en Perú. Canciller (7000161). Nivel: 22.</p>
<p>Puesto de procedencia:</p>
<p>Ministerio, centro directivo, provincia: Defensa. Subsecretaría. Madrid. Nivel: 26. Complemento específico: 12.000,00 €.</p>
<p>Datos personales adjudicataria:</p>
<p>Apellidos y nombre: Ejemplo Uno, Ana. NRP: ***1234*** A1135. Grupo: C1. Cuerpo o escala: General Administrativo. Situación: Activo.</p>
<p>Puesto adjudicado:</p>
<p>Puesto: Consulado General en Lyon. Vicecanciller (7000162). Nivel: 20.</p>
<p>Puesto de procedencia:</p>
<p>Embajada en Cuba</p>
<p>Puesto: Canciller (7000169). Nivel: 24.</p>
<p>Datos personales adjudicatario:</p>
<p>Apellidos y nombre: Ejemplo Dos, Luis. NRP: 7654321.</p>
</div>
