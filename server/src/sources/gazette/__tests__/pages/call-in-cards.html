<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<table>
<tr><td colspan="6">Embajada en Perú</td></tr>
<tr><td>N.º orden</td><td>Denominación</td><td>Nivel</td><td>C.E.</td><td>GR</td><td>Localidad</td></tr>
<tr><td>1</td><td>Canciller (7000101)</td><td>22</td><td>8.400,00</td><td>A2/C1</td><td>Lima</td></tr>
<tr><td colspan="3">Descripción del puesto</td><td colspan="2">Méritos específicos</td><td>Puntos</td></tr>
<tr><td colspan="3">Caja y contabilidad.</td><td colspan="2">Experiencia contable.</td><td>8</td></tr>
<tr><td colspan="6">Cursos: Ofimática.</td></tr>
</table>
<table>
<tr><td colspan="6">Consulado General en Lyon</td></tr>
<tr><td>N.º orden</td><td>Denominación</td><td>Nivel</td><td>C.E.</td><td>GR</td><td>Localidad</td></tr>
<tr><td>2</td><td>Vicecanciller (7000102)</td><td>22</td><td>8.400,00</td><td>A2/C1</td><td>Lyon</td></tr>
<tr><td colspan="3">Descripción del puesto</td><td colspan="2">Méritos específicos</td><td>Puntos</td></tr>
<tr><td colspan="3">Caja y contabilidad.</td><td colspan="2">Experiencia contable.</td><td>8</td></tr>
<tr><td colspan="6">Cursos: Ofimática.</td></tr>
</table>

</div>
