<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<table><thead>
<tr><th>N.º <span>orden</span></th><th>Puestos de trabajo</th><th>Nivel</th><th><p>Complemento específico</p><p>–</p><p>Euros</p></th><th>Localidad</th><th>Grupo/Subgrupo</th></tr>
</thead><tbody>
<tr><td></td><td>EMBAJADA EN JAPÓN</td><td></td><td></td><td></td><td></td></tr>
<tr><td></td><td>Consejero/Consejera.</td><td></td><td></td><td></td><td></td></tr>
<tr><td>1</td><td>Código de puesto: 700021.</td><td>29</td><td>24.000,00</td><td>Tokio.</td><td>A1</td></tr>
<tr><td></td><td>Vicecanciller.</td><td></td><td></td><td></td><td></td></tr>
<tr><td>2</td><td>Código de puesto: 700022.</td><td>20</td><td>7.000,00</td><td>Tokio.</td><td>A2 C1</td></tr>
</tbody><tfoot><tr><td colspan="6">A1: 12345 leyenda.</td></tr></tfoot></table>
</div>
